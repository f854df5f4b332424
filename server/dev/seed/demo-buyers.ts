export interface DemoBuyer {
  name: string
  phone: string
  areaName: string
  address: string
}

export const BUYERS = {
  amina: {
    name: 'Amina Wanjiru',
    phone: '+254700100200',
    areaName: 'Westlands',
    address: 'Sarit Centre, 2nd floor',
  },
  brian: {
    name: 'Brian Odhiambo',
    phone: '+254700137229',
    areaName: 'Kilimani',
    address: 'Argwings Kodhek Road, Rose Court B4',
  },
  faith: {
    name: 'Faith Mwende',
    phone: '+254700174258',
    areaName: 'Rongai',
    address: 'Maasai Lodge Road, blue gate',
  },
  kevin: {
    name: "Kevin Ng'ang'a",
    phone: '+254700211287',
    areaName: 'CBD',
    address: 'Kimathi House, 5th floor',
  },
  grace: {
    name: 'Grace Kamau',
    phone: '+254700248316',
    areaName: 'Westlands',
    address: 'Mpaka Road, gate 4',
  },
  wanjiru: {
    name: 'Wanjirũ Maina',
    phone: '+254700285345',
    areaName: 'Karen',
    address: 'Hardy, Ushirika Road',
  },
  halima: {
    name: 'Halima Yusuf',
    phone: '+254700322374',
    areaName: 'CBD',
    address: 'Jamia Mall, shop 12',
  },
  dennis: {
    name: 'Dennis Kiprop',
    phone: '+254700359403',
    areaName: 'Kilimani',
    address: 'Yaya Centre, main entrance',
  },
  mercy: {
    name: 'Mercy Achieng',
    phone: '+254700396432',
    areaName: 'Westlands',
    address: 'Rhapta Road, Palm Villas 7',
  },
  naomi: {
    name: 'Naomi Chebet',
    phone: '+254700433461',
    areaName: 'Karen',
    address: 'Karen Plains Arcade',
  },
  peter: {
    name: 'Peter Mutua',
    phone: '+254700470490',
    areaName: 'Rongai',
    address: 'Opposite Tumaini supermarket',
  },
  zawadi: {
    name: 'Zawadi Mwakio',
    phone: '+254700507519',
    areaName: 'Kilimani',
    address: 'Wood Avenue, Amani Flats 3C',
  },
  esther: {
    name: 'Esther Njeri',
    phone: '+254700544548',
    areaName: 'CBD',
    address: 'Moi Avenue, Bihi Towers',
  },
  collins: {
    name: 'Collins Wafula',
    phone: '+254700581577',
    areaName: 'Westlands',
    address: 'School Lane, Jade Court',
  },
  sharon: {
    name: 'Sharon Atieno',
    phone: '+254700618606',
    areaName: 'Kilimani',
    address: 'Lenana Road, office 9',
  },
  fatuma: {
    name: 'Fatuma Ali',
    phone: '+254700655635',
    areaName: 'CBD',
    address: 'Biashara Street, 1st floor',
  },
  lucy: {
    name: 'Lucy Wambui',
    phone: '+254700692664',
    areaName: 'Karen',
    address: 'Windy Ridge, house 21',
  },
  ian: {
    name: 'Ian Omondi',
    phone: '+254700729693',
    areaName: 'Westlands',
    address: 'Woodvale Grove, Krishna Centre',
  },
  joy: {
    name: 'Joy Nekesa',
    phone: '+254700766722',
    areaName: 'Rongai',
    address: 'Kware stage',
  },
  cynthia: {
    name: 'Cynthia Moraa',
    phone: '+254700803751',
    areaName: 'Kilimani',
    address: 'Kindaruma Road, Top Plaza',
  },
  samuel: {
    name: 'Samuel Kariuki',
    phone: '+254700840780',
    areaName: 'CBD',
    address: 'Kenyatta Avenue, ICEA Building',
  },
  diana: {
    name: 'Diana Jepkoech',
    phone: '+254700877809',
    areaName: 'Westlands',
    address: 'Peponi Road, Oasis Park',
  },
  rehema: {
    name: 'Rehema Salim',
    phone: '+254700914838',
    areaName: 'Kilimani',
    address: 'Dennis Pritt Road, gate 2',
  },
} satisfies Record<string, DemoBuyer>

export const UGANDAN_BUYERS = {
  sarah: {
    name: 'Sarah Namutebi',
    phone: '+256700100201',
    areaName: 'Kololo',
    address: 'Acacia Mall',
  },
  moses: {
    name: 'Moses Okello',
    phone: '+256700100202',
    areaName: 'Ntinda',
    address: 'Ministers Village',
  },
} satisfies Record<string, DemoBuyer>

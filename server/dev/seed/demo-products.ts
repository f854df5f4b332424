export interface DemoProduct {
  name: string
  image: string
  /** In minor units. */
  price: number
  description?: string
  /** Of each variant. */
  stock: number | 'unlimited'
  sizes?: string[]
  colors?: string[]
}

/** In item-number order, from 1. */
export const ZURI_PRODUCTS: DemoProduct[] = [
  {
    name: 'Kikoi scarf',
    image: 'kikoi-scarf',
    price: 1_000_00,
    stock: 500,
    description:
      'Handwoven cotton from Lamu, with knotted tassels. Wear it as a scarf or a beach wrap.',
  },
  {
    name: 'Linen shirt',
    image: 'linen-shirt',
    price: 2_200_00,
    stock: 20,
    sizes: ['M', 'L', 'XL'],
    description: 'Light, breathable linen in a relaxed fit.',
  },
  {
    name: 'White sneakers',
    image: 'white-sneakers',
    price: 3_500_00,
    stock: 15,
    sizes: ['38', '39', '40', '41', '42'],
  },
  {
    name: 'Bucket hat',
    image: 'bucket-hat',
    price: 800_00,
    stock: 50,
    description: 'Reversible: print on one side, plain on the other.',
  },
  {
    name: 'Ankara midi skirt',
    image: 'ankara-midi-skirt',
    price: 2_000_00,
    stock: 25,
    sizes: ['M', 'L'],
    description: 'High waist, full pleats and two deep pockets.',
  },
  {
    name: 'Beaded collar',
    image: 'beaded-necklace',
    price: 2_400_00,
    stock: 40,
    description: 'Maasai glass beadwork, made by hand in Kajiado.',
  },
  {
    name: 'Leather tote',
    image: 'leather-tote',
    price: 4_800_00,
    stock: 20,
    colors: ['Tan', 'Black'],
    description: 'Full-grain leather. Fits a 14-inch laptop.',
  },
  {
    name: 'Brass earrings',
    image: 'brass-earrings',
    price: 900_00,
    stock: 'unlimited',
    description: 'Recycled brass, made to order in Kibera.',
  },
  {
    name: 'Beaded sandals',
    image: 'beaded-sandals',
    price: 1_500_00,
    stock: 12,
    sizes: ['37', '38', '39', '40', '41'],
    description: 'Leather soles with hand-stitched beads.',
  },
  { name: 'Denim jacket', image: 'denim-jacket', price: 2_500_00, stock: 0 },
  {
    name: 'Sisal kiondo bag',
    image: 'sisal-kiondo-bag',
    price: 1_850_00,
    stock: 1,
    description: 'One of a kind. Woven in Machakos, with leather handles.',
  },
  {
    name: 'Kitenge wrap dress',
    image: 'kitenge-wrap-dress',
    price: 3_200_00,
    stock: 15,
    sizes: ['S', 'M', 'L'],
    colors: ['Teal'],
    description:
      'Cotton kitenge with a tie waist and side pockets. Tailored in Nairobi.',
  },
]

export const SAVANNA_PRODUCTS: DemoProduct[] = [
  { name: 'Kikoi throw', image: 'kikoi-scarf', price: 2_000_00, stock: 200 },
  {
    name: 'Leather magazine holder',
    image: 'leather-tote',
    price: 3_900_00,
    stock: 0,
  },
  {
    name: 'Sisal storage basket',
    image: 'sisal-kiondo-bag',
    price: 1_600_00,
    stock: 30,
    sizes: ['Small', 'Large'],
  },
]

export const KAMPALA_PRODUCTS: DemoProduct[] = [
  {
    name: 'Paper bead collar',
    image: 'beaded-necklace',
    price: 45_000,
    stock: 200,
  },
  {
    name: 'Leather sandals',
    image: 'beaded-sandals',
    price: 60_000,
    stock: 15,
    sizes: ['38', '39', '40'],
  },
  {
    name: 'Raffia market basket',
    image: 'sisal-kiondo-bag',
    price: 55_000,
    stock: 30,
  },
]

import { deleteExpiredInvitations } from '../modules/accounts/invitations.js'
import type { Job } from './job.js'

export const invitationJobs: Job[] = [
  {
    name: 'delete-expired-invitations',
    intervalSeconds: 3_600,
    run: deleteExpiredInvitations,
  },
]

import {
  deleteOrphanedImageFiles,
  deleteUnreferencedImages,
} from '../modules/media/image-cleanup.js'
import type { Job } from './job.js'

export const mediaJobs: Job[] = [
  {
    name: 'delete-unreferenced-images',
    intervalSeconds: 86_400,
    run: deleteUnreferencedImages,
  },
  {
    name: 'delete-orphaned-image-files',
    intervalSeconds: 3_600,
    run: deleteOrphanedImageFiles,
  },
]

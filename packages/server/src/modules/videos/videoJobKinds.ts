import { z } from 'zod';

const payload = z.object({ videoJobId: z.uuid() });

export const cutVideo = { name: 'cut-video', payload };
export const removeVideoFiles = { name: 'remove-video-files', payload };

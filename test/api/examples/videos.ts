import { addCutVideo, addVideo, newVideo } from '../addVideo';

const ofVideo = async ({ member }) => ({ params: (await addVideo(member)).params });

export const videoExamples = {
  listVideoJobs: () => ({}),
  createVideoJob: () => ({ body: newVideo() }),
  getVideoJob: ofVideo,
  exportVideoJob: async ({ server, member }) => ({
    params: (await addCutVideo(server, member)).params,
    body: { keep: [false, true, true, true, false] },
  }),
  deleteVideoJob: ofVideo,
};

/** A widget host that keeps the timelines it was last given. */
export function createWidgetRecorder() {
  const recorder = {
    timelines: undefined,
    setTimelines(timelines) {
      recorder.timelines = timelines;
    },
  };
  return recorder;
}

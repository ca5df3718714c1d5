import { registerWidgetTaskHandler, requestWidgetUpdate } from 'react-native-android-widget';
import { inBackground } from '../services/background';
import { restoredSession } from '../store/session';
import { renderAndroidWidget } from './androidLayouts';
import type {
  GridContent,
  SummaryContent,
  WidgetHost,
  WidgetName,
  WidgetTimelines,
} from './widgetContent';

let timelines: WidgetTimelines;

/** Android has no timelines: it requests a redraw periodically, and gets the entry that is due. */
function getCurrentContent(widgetName: string): SummaryContent | GridContent {
  const entries = [...timelines[widgetName as WidgetName]];
  const now = Date.now();
  return entries.reduce((current, entry) => (entry.timestamp <= now ? entry : current)).content;
}

// Registered on import, because Android may start the app only to redraw a widget.
registerWidgetTaskHandler(async ({ widgetInfo, renderWidget }) => {
  // `syncWidgets` sets `timelines` as soon as the session is restored.
  await restoredSession();
  renderWidget(renderAndroidWidget(getCurrentContent(widgetInfo.widgetName)));
});

export const widgetHost: WidgetHost = {
  setTimelines(newTimelines) {
    timelines = newTimelines;
    for (const widgetName of Object.keys(timelines)) {
      inBackground(
        requestWidgetUpdate({
          widgetName,
          renderWidget: () => renderAndroidWidget(getCurrentContent(widgetName)),
        }),
      );
    }
  },
};

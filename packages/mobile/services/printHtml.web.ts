const FRAME_ID = 'print-frame';

/** In a browser expo-print ignores `html` and prints the page, so this prints a hidden iframe. */
export function printHtml(html: string): Promise<void> {
  document.getElementById(FRAME_ID)?.remove();
  const frame = document.createElement('iframe');
  frame.id = FRAME_ID;
  frame.srcdoc = html;
  frame.style.cssText = 'position: fixed; width: 0; height: 0; border: 0; visibility: hidden';
  return new Promise((resolve) => {
    frame.onload = () => resolve(frame.contentWindow?.print());
    document.body.append(frame);
  });
}

/**
 * Makes the page's camera see a picture, such as a screenshot of another phone. The picture's size
 * changes from frame to frame, as with a handheld camera.
 */
export function pointCameraAt(page, picture) {
  return page.evaluate(
    async (bytes) => {
      const image = await createImageBitmap(new Blob([new Uint8Array(bytes)]));
      const canvas = Object.assign(document.createElement('canvas'), { width: 640, height: 480 });
      const context = canvas.getContext('2d');
      context.fillStyle = 'silver';
      let frameIndex = 0;
      setInterval(() => {
        const size = 300 + (frameIndex++ % 9) * 10;
        context.fillRect(0, 0, canvas.width, canvas.height);
        context.drawImage(image, 150, 70, size, size);
      }, 100);
      navigator.mediaDevices.getUserMedia = async () =>
        (window.cameraStream = canvas.captureStream());
    },
    [...picture],
  );
}

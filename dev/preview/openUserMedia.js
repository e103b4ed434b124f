/**
 * Asks for a camera or microphone and calls `onStream` if the browser grants one. Without it the
 * caller keeps its generated signal. Returns the function that releases the device.
 */
export function openUserMedia(constraints, onStream) {
  const streamPromise = navigator.mediaDevices.getUserMedia(constraints).catch(() => null);
  let isReleased = false;

  streamPromise.then(stream => stream && !isReleased && onStream(stream));

  return async () => {
    isReleased = true;
    (await streamPromise)?.getTracks().forEach(track => track.stop());
  };
}

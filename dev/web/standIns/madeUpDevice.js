const FRAME_MS = 200;

const clockFace = () => {
  const canvas = Object.assign(document.createElement('canvas'), { width: 360, height: 480 });
  const pen = Object.assign(canvas.getContext('2d'), { font: '24px serif', textAlign: 'center' });
  const stream = canvas.captureStream();

  const draw = () => {
    pen.fillStyle = 'lightsteelblue';
    pen.fillRect(0, 0, canvas.width, canvas.height);
    pen.fillStyle = 'black';
    pen.fillText('Made-up camera', 180, 230);
    pen.fillText(new Date().toLocaleTimeString(), 180, 270);
    if (stream.active) setTimeout(draw, FRAME_MS);
  };
  draw();
  return stream;
};

const silence = () => new AudioContext().createMediaStreamDestination().stream;

/** A stream for a computer that has no camera, or no microphone. */
export const madeUpDevice = ({ video }) => (video ? clockFace() : silence());

import { Animated } from 'react-native';

const MOST_SCALE = 8;

const within = (value, least, most) => Math.min(Math.max(value, least), most);

const gripOf = ({ nativeEvent: { touches } }) => {
  const [first, second = first] = touches;
  return {
    fingers: touches.length,
    x: (first.pageX + second.pageX) / 2,
    y: (first.pageY + second.pageY) / 2,
    spread: Math.hypot(first.pageX - second.pageX, first.pageY - second.pageY),
  };
};

/** Pinch and drag, without a render for each move: `handlers` go on a frame, `transform` on its content. */
export const createZoom = () => {
  const scale = new Animated.Value(1);
  const shift = new Animated.ValueXY();
  let frame = { width: 0, height: 0 };
  let view = { scale: 1, x: 0, y: 0 };
  let lastGrip = null;

  const zoomBy = (factor, dx = 0, dy = 0) => {
    const next = within(view.scale * factor, 1, MOST_SCALE);
    const moved = (from, by, side) => {
      const reach = ((next - 1) * side) / 2;
      return within((from * next) / view.scale + by, -reach, reach);
    };
    view = { scale: next, x: moved(view.x, dx, frame.width), y: moved(view.y, dy, frame.height) };
    scale.setValue(view.scale);
    shift.setValue(view);
  };

  return {
    zoomBy,
    transform: [...shift.getTranslateTransform(), { scale }],
    handlers: {
      onLayout: ({ nativeEvent }) => {
        frame = nativeEvent.layout;
      },
      onStartShouldSetResponder: () => true,
      onResponderGrant: event => {
        lastGrip = gripOf(event);
      },
      onResponderMove: event => {
        const grip = gripOf(event);
        if (grip.fingers === lastGrip.fingers) {
          const factor = lastGrip.spread > 0 ? grip.spread / lastGrip.spread : 1;
          zoomBy(factor, grip.x - lastGrip.x, grip.y - lastGrip.y);
        }
        lastGrip = grip;
      },
    },
  };
};

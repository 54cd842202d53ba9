import { useCallback, useState } from 'react';

/** The app at a device's width, shrunk where the window is too narrow for it. */
export const Stage = ({ frameRef, width, height }) => {
  const [room, setRoom] = useState({ width, height });
  const scale = Math.min(1, room.width / width);

  const watchRoom = useCallback(stage => {
    const observer = new ResizeObserver(([{ contentRect }]) => setRoom(contentRect));
    observer.observe(stage);
    return () => observer.disconnect();
  }, []);

  return (
    <div className="stage" ref={watchRoom}>
      <iframe
        ref={frameRef}
        title="Kushal"
        src="/?app"
        style={{
          width,
          height: Math.min(height, room.height / scale),
          transform: `scale(${scale})`,
        }}
      />
    </div>
  );
};

import {useEffect, useImperativeHandle, useRef} from 'react';
import type {
  CameraPreviewProps,
  CameraService,
} from '../../services/camera/CameraService';
import {createCanvasContext, createJpegUri} from './canvas';

const VIDEO_STYLE = {
  position: 'absolute',
  width: '100%',
  height: '100%',
  objectFit: 'cover',
} as const;

const openStream = () =>
  navigator.mediaDevices.getUserMedia({
    video: {facingMode: 'environment', width: {ideal: 1920}},
  });

const closeStream = (stream: MediaStream) =>
  stream.getTracks().forEach(track => track.stop());

const Preview = ({ref, onReady, onError}: CameraPreviewProps) => {
  const videoRef = useRef<HTMLVideoElement>(null);

  useEffect(() => {
    const streamPromise = openStream();
    streamPromise.then(stream => {
      if (videoRef.current) {
        videoRef.current.srcObject = stream;
      }
    }, onError);
    return () => {
      streamPromise.then(closeStream, () => {});
    };
  }, [onError]);

  useImperativeHandle(ref, () => ({
    async takePhoto() {
      const video = videoRef.current!;
      const context = createCanvasContext({
        width: video.videoWidth,
        height: video.videoHeight,
      });
      context.drawImage(video, 0, 0);
      return createJpegUri(context.canvas);
    },
  }));

  return (
    <video
      ref={videoRef}
      aria-hidden
      autoPlay
      muted
      playsInline
      style={VIDEO_STYLE}
      onPlaying={onReady}
    />
  );
};

export const browserCamera: CameraService = {
  Preview,

  async requestAccess() {
    try {
      closeStream(await openStream());
      return 'granted';
    } catch (error) {
      return (error as Error).name === 'NotAllowedError'
        ? 'denied'
        : 'unavailable';
    }
  },

  async hasAccess() {
    const {state} = await navigator.permissions.query({name: 'camera'});
    return state === 'granted';
  },

  async openSettings() {
    // eslint-disable-next-line no-alert -- A page cannot open the browser's settings.
    alert('アドレスバーのサイト設定から、カメラを許可してください。');
  },
};

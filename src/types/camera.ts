import type { ComponentType } from 'react';

/** The lines read from one frame, now or when the recogniser finishes. */
export type FrameReading = string[] | Promise<string[]>;

/** Reads a frame on the device. What a frame is depends on the camera that it is paired with. */
export type TextRecognizer<Frame> = { recognize: (frame: Frame) => FrameReading };

export type CameraPermission = 'askable' | 'granted' | 'denied';

export type ViewfinderProps = {
  torchOn: boolean;
  /** Called for each frame, in the order that the frames were taken. */
  onReading: (reading: FrameReading) => void;
  onError: () => void;
};

export type Camera = {
  /** Resolves to nothing on a device with no back camera. */
  find(): Promise<{ hasTorch: boolean } | null>;
  getPermission(): Promise<CameraPermission>;
  /** Resolves to whether the user agreed. */
  requestPermission(): Promise<boolean>;
  openSettings(): Promise<void>;
  /** The live picture. The camera runs for as long as this is mounted. */
  Viewfinder: ComponentType<ViewfinderProps>;
};

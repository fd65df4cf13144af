import type { ComponentType } from 'react';

/** The lines read from one frame, now or when the recogniser finishes. */
export type FrameReading = string[] | Promise<string[]>;

/** Reads a frame on the device. What a frame is depends on the camera that it is paired with. */
export type TextRecognizer<Frame, Reading = FrameReading> = {
  recognize: (frame: Frame) => Reading;
};

export type CameraPermission = 'askable' | 'granted' | 'denied';

/** A busy camera comes back by itself if it can. A failed one must be mounted again. */
export type CameraProblem = 'busy' | 'failed';

export type ViewfinderProps = {
  torchOn: boolean;
  /** Called once for each frame that is read, in the order that the frames were taken. */
  onReading: (reading: FrameReading) => void;
  /** Called with `null` when the problem has passed. */
  onProblem: (problem: CameraProblem | null) => void;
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

// Mirrors the Nitro objects of VisionCamera (HybridCameraFactory, HybridCameraSession and
// HybridCameraController) and of its recogniser (HybridTextRecognizer), in .kt and .swift.
import { EventEmitter } from 'node:events';
import { Platform } from 'react-native';

const events = new EventEmitter();

function subscriber(event: string) {
  return (listener) => {
    events.on(event, listener);
    return { remove: () => void events.off(event, listener) };
  };
}

const AT_LAUNCH = {
  device: { id: 'back', position: 'back', hasTorch: true, maxZoom: 10 },
  permission: 'authorized',
  isOpening: false,
  isRunning: false,
  zoom: 1,
  torchMode: 'off',
  pixelFormat: '',
  onFrame: undefined,
  /** The camera stalls if frames are not disposed of. */
  heldFrames: 0,
  scannedFrames: 0,
  /** The recogniser's last finished result, which it repeats until it has another. */
  result: undefined,
};

export const camera = {
  ...AT_LAUNCH,

  /** The hardware comes on, some time after it was asked to. */
  open() {
    camera.isRunning = camera.isOpening;
    if (camera.isRunning) events.emit('started');
  },
  fail: () => events.emit('failed', new Error('The camera could not be opened')),
  interrupt: () => events.emit('interrupted', 'video-device-in-use-by-another-client'),
  endInterruption: () => events.emit('resumed'),
  recognise(lines: string[], x = 500) {
    const blockFrame = { boundingCenterX: x, boundingCenterY: 700, width: 900 };
    camera.result = { blocks: [{ blockText: lines.join('\n'), blockFrame }] };
  },
  takeFrame() {
    if (!camera.isRunning) return;
    camera.heldFrames += 1;
    camera.onFrame({
      getNativeBuffer: () => ({ pointer: 1n, release() {} }),
      dispose: () => (camera.heldFrames -= 1),
    });
  },
};

async function control(change) {
  if (Platform.OS === 'android' && !camera.isRunning) throw new Error('Camera is not active');
  if (change.zoom > camera.device.maxZoom) throw new Error('`zoom` is out of range');
  if (change.torchMode === 'on' && !camera.device.hasTorch) throw new Error('There is no torch');
  Object.assign(camera, change);
}

const controller = {
  setZoom: (zoom: number) => control({ zoom }),
  setTorchMode: (torchMode: string) => control({ torchMode }),
};

const session = {
  configure: async (connections) => connections.map(() => controller),
  start: async () => void (camera.isOpening = true),
  async stop() {
    if (camera.isRunning) events.emit('stopped');
    Object.assign(camera, { isOpening: false, isRunning: false, torchMode: 'off' });
  },
  addOnStartedListener: subscriber('started'),
  addOnStoppedListener: subscriber('stopped'),
  addOnErrorListener: subscriber('failed'),
  addOnInterruptionStartedListener: subscriber('interrupted'),
  addOnInterruptionEndedListener: subscriber('resumed'),
};

const deviceFactory = {
  cameraDevices: [],
  getDefaultCamera: () => camera.device,
  addOnCameraDevicesChangedListener: subscriber('devicesChanged'),
};

const HYBRID_OBJECTS = {
  CameraFactory: {
    get cameraPermissionStatus() {
      return camera.permission;
    },
    createDeviceFactory: async () => deviceFactory,
    createCameraSession: async () => session,
    createPreviewOutput: () => ({}),
    createTapToFocusGestureController: () => ({}),
    createOrientationManager: () => ({ startOrientationUpdates() {}, stopOrientationUpdates() {} }),
    createFrameOutput({ pixelFormat }) {
      camera.pixelFormat = pixelFormat;
      return {
        thread: {},
        setOnFrameCallback: (onFrame) => (camera.onFrame = onFrame),
        setOnFrameDroppedCallback() {},
      };
    },
  },
  WorkletQueueFactory: { wrapThreadInQueue() {} },
  TextRecognizer: {
    configure() {},
    scanFrame() {
      camera.scannedFrames += 1;
      // Android's copy of a frame assumes four bytes a pixel.
      return Platform.OS === 'android' && camera.pixelFormat !== 'rgb' ? undefined : camera.result;
    },
  },
};

export const NitroModulesProxy = {
  version: require('react-native-nitro-modules/package.json').version,
  createHybridObject: (name: string) => HYBRID_OBJECTS[name] ?? {},
};

/** The parts of react-native-worklets that need a second runtime. Here the camera has ours. */
export const cameraThread = {
  createWorkletRuntime: () => ({}),
  scheduleOnRuntime: (_runtime, work) => work(),
  createSynchronizable(first) {
    let value = first;
    return { getBlocking: () => value, setBlocking: (next) => (value = next) };
  },
};

beforeEach(() => {
  Object.assign(camera, AT_LAUNCH);
});

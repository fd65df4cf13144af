// These libraries draw native views, so the screen tests use the mocks that they ship.
jest.mock(
  'react-native-safe-area-context',
  () => require('react-native-safe-area-context/jest/mock').default,
);

jest.mock('@gorhom/bottom-sheet', () => {
  const shipped = require('@gorhom/bottom-sheet/mock');
  const { Portal, PortalProvider } = require('@gorhom/portal');

  // The real sheet is drawn outside the screen that it covers, and the shipped mock is not.
  class BottomSheetModal extends shipped.BottomSheetModal {
    render() {
      return <Portal>{super.render()}</Portal>;
    }
  }
  const ignore = () => {};
  const useBottomSheetGestureHandlers = () => ({
    handlePanGestureHandler: {
      handleOnStart: ignore,
      handleOnChange: ignore,
      handleOnEnd: ignore,
      handleOnFinalize: ignore,
    },
  });
  return {
    ...shipped,
    BottomSheetModal,
    BottomSheetModalProvider: PortalProvider,
    useBottomSheetGestureHandlers,
  };
});

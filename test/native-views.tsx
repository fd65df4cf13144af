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

// With rows of no height, a list would always be at its end, and would load every page.
jest.mock('@shopify/flash-list/dist/recyclerview/utils/measureLayout', () => {
  const measure = (height) => () => ({ x: 0, y: 0, width: 390, height });
  return {
    ...jest.requireActual('@shopify/flash-list/dist/recyclerview/utils/measureLayout'),
    measureParentSize: measure(844),
    measureFirstChildLayout: measure(844),
    measureItemLayout: measure(100),
  };
});

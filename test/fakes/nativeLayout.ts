import { View } from 'react-native';

export const PHONE_FRAME = { x: 0, y: 0, width: 390, height: 844 };
const LIST_ROW_HEIGHT = 100;

/** Jest has no layout engine, and a list without a measured size renders no rows. */
export function installNativeLayout() {
  jest
    .spyOn(View.prototype, 'measureLayout')
    .mockImplementation(function (_, onSuccess) {
      const isListRow = this.props.index !== undefined;
      const height = isListRow ? LIST_ROW_HEIGHT : PHONE_FRAME.height;
      onSuccess(0, 0, PHONE_FRAME.width, height);
    });
}

/* global jest */

// On Android, importing the package throws without its native modules.
export const DateTimePickerAndroid = { open: jest.fn() };

const DateTimePicker = () => null;

export default DateTimePicker;

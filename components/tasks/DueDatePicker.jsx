const DueDatePicker = () => null;

export default DueDatePicker;

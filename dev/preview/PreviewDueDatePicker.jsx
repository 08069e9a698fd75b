const PreviewDueDatePicker = () => null;

export default PreviewDueDatePicker;

const CheckInScreen = () => null;

export default CheckInScreen;

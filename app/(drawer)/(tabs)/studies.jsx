const StudiesScreen = () => null;

export default StudiesScreen;

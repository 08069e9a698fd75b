const DeleteDataRow = () => null;

export default DeleteDataRow;

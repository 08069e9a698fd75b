/** Returns enqueue(task), which runs task after every earlier task settles and returns its result. */
export const createSerialQueue = () => {
  let tail = Promise.resolve();
  return (task) => {
    const result = tail.then(() => task());
    tail = Promise.allSettled([result]);
    return result;
  };
};

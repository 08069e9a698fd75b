// The first render in a file transforms the app's modules when Jest's cache is cold.
jest.setTimeout(120_000);

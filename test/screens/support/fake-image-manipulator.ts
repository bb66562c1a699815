function createContext(uri: string): object {
  const image = { width: 1600, height: 1200, saveAsync: async () => ({ uri }), release() {} };
  return { renderAsync: async () => image, release() {} };
}

export const ImageManipulator = { manipulate: createContext };
export const SaveFormat = { JPEG: 'jpeg' };

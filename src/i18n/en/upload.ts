export const upload = {
  deleteRun: {
    title: 'Delete this run?',
    message: '“{{name}}” is removed from this phone. This can’t be undone.',
  },
} as const;

export const legalKeys = {
  operatorContact: ['operatorContact'] as const,
};

export const oneTimeCodes = /* sql */ `select 'Not built yet.'`;

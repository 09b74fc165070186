export const referenceData = /* sql */ `select 'Not built yet.'`;

export const streets = /* sql */ `select 'Not built yet.'`;

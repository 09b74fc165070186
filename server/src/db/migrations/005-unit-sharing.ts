export const unitSharing = /* sql */ `select 'Not built yet.'`;

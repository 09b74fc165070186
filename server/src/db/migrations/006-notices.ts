export const notices = /* sql */ `select 'Not built yet.'`;

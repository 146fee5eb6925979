export const ui = {
  back: 'Atrás',
  cancel: 'Cancelar',
  clearSearch: 'Borrar la búsqueda',
  close: 'Cerrar',
  errorTitle: 'No hemos podido cargarlo',
  loading: 'Cargando',
  refresh: 'Actualizar',
  retry: 'Reintentar',
};

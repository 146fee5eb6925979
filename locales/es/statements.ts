export const statements = {
  title: 'Extractos',
  intro:
    'Todos los pagos y reembolsos de un periodo, con el total neto. Listo para tu nota de gastos.',
  period: 'Periodo',
  presets: {
    thisMonth: 'Este mes',
    lastMonth: 'Mes pasado',
    thisYear: 'Este año',
    lastYear: 'Año pasado',
  },
  from: 'Primer día',
  to: 'Último día',
  errors: {
    incomplete: 'Escribe una fecha completa.',
    reversed: 'El último día no puede ser anterior al primero.',
  },
  card: 'Tarjeta',
  allCardsHint: 'También las que hayas desvinculado',
  format: 'Formato',
  formats: {
    pdf: { title: 'PDF', hint: 'Para leer, imprimir o enviar' },
    csv: { title: 'CSV', hint: 'Para abrir en una hoja de cálculo' },
  },
  share: 'Compartir extracto',
  download: 'Descargar extracto',
  fileName: 'saldika-extracto-{{from}}-a-{{to}}',
};

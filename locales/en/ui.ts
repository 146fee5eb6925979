export const ui = {
  back: 'Back',
  cancel: 'Cancel',
  clearSearch: 'Clear search',
  close: 'Close',
  errorTitle: 'We couldn’t load this',
  loading: 'Loading',
  refresh: 'Refresh',
  retry: 'Try again',
};

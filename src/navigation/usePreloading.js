import { useEffect } from 'react';
import { ROUTES } from '../constants/routes';
import { formatMoney } from '../domain/pricing/money';
import { useStores } from '../hooks/useStores';
import { runWhenIdle } from '../utils/runWhenIdle';
import { SCREENS } from './screens';

// The screens of every job, in the order in which a job reaches them.
const PRELOADED_ROUTES = [
  ROUTES.editor,
  ROUTES.assignProduct,
  ROUTES.estimate,
  ROUTES.cutSheet,
  ROUTES.stairs,
];

/** Does the first-use work of the main screens while Home is idle. */
export function usePreloading() {
  const { settings } = useStores();

  useEffect(() => {
    // The first amount loads the platform's locale data.
    const loadMoneyFormat = () => formatMoney(0, settings.getState().currency);
    const screenLoaders = PRELOADED_ROUTES.map(
      route => SCREENS.find(({ name }) => name === route).getComponent,
    );
    return runWhenIdle([loadMoneyFormat, ...screenLoaders]);
  }, [settings]);
}

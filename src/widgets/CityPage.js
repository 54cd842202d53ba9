import { AppFrame } from './AppFrame';
import { CityPrompt } from './CitySheet';

/** Stands in for a whole page until the user has a city. */
export const CityPage = ({ title, choice }) => (
  <AppFrame title={title}>
    <CityPrompt choice={choice} />
  </AppFrame>
);

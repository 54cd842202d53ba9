import { addressOf } from '../../utilities/addressOf';
import { Card } from '../../widgets/Card';
import { Row } from '../../widgets/Row';

/** The hospital, clinic or lab that a visit is to. */
export const Whereabouts = ({ place }) => (
  <Card isList>
    <Row icon="place" title={place.name} subtitle={addressOf(place)} />
  </Card>
);

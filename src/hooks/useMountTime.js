import {useState} from 'react';
import {useServices} from '../contexts/ServicesContext';

/** The `{at, utcOffsetMinutes}` at which the component mounted. */
export const useMountTime = () => {
  const {clock} = useServices();
  const [at] = useState(clock.getNow);
  return {at, utcOffsetMinutes: clock.getUtcOffsetMinutes(at)};
};

import {useSelector} from 'react-redux';
import {selectFormatter} from '../store/runtime/runtimeSlice';

export const useFormatter = () => useSelector(selectFormatter);

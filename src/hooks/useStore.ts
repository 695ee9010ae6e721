import { useDispatch, useSelector } from 'react-redux';
import type { StoreDispatch, StoreState } from '../redux/state';

export const useStoreDispatch = useDispatch.withTypes<StoreDispatch>();
export const useStoreSelector = useSelector.withTypes<StoreState>();

import {createSlice} from '@reduxjs/toolkit';

export const anomaliesSlice = createSlice({
  name: 'anomalies',
  initialState: {},
  reducers: {},
});

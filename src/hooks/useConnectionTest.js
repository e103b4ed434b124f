import {useEffect, useState} from 'react';
import {testConnection} from '../streaming/testConnection';
import {useServices} from './useServices';

/** Tests `endpoint` once. Returns `{errorCode, latencyMs}`, or null while the test runs. */
export function useConnectionTest(endpoint) {
  const {engine, network} = useServices();
  const [result, setResult] = useState(null);

  useEffect(() => {
    testConnection({engine, network, endpoint}).then(setResult);
  }, [engine, network, endpoint]);

  return result;
}

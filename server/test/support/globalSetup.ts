export { bundleBackend as setup } from '../../dev/backendProcess';

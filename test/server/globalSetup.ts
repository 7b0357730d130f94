export { startSharedServer as default } from "./sharedServer"

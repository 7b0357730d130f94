export { stopSharedServer as default } from "./sharedServer"

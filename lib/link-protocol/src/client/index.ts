export { ServiceLink, type AccessTokens, type LinkStatus } from './serviceLink';

/** For a failure that changes nothing for the customer. */
export const ignore = () => undefined;

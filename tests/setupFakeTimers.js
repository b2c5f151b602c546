// Unit tests start at a fixed time, and a timer fires only when a test or a `findBy` query advances
// it. So no result depends on the date or on the machine's speed, and no timer outlives its test.
beforeEach(() => {
	jest.useFakeTimers({ now: new Date('2027-01-08T12:00:00Z') });
});

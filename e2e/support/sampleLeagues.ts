/** The import requests of the leagues that the fake providers serve. */
const sleeper = (externalId: string) => ({ provider: 'sleeper', externalId });

export const SAMPLE_LEAGUES = {
  sundaySyndicate: sleeper('1049732316240723968'),
  redraft: sleeper('1049732316240720010'),
  preDraft: sleeper('1049732316240720000'),
  fourTeams: sleeper('1049732316240720004'),
  thirtyTwoTeams: sleeper('1049732316240720032'),
  completed: sleeper('1049732316240720101'),
  unavailable: sleeper('5030000000000000000'),
  officeLeague: { provider: 'fleaflicker', externalId: '349505' },
  baseball: { provider: 'fleaflicker', externalId: '28417', sport: 'MLB' },
};

title: The Disease That Disappeared
tier: 3
steps:
  - read: Smallpox killed about three of every ten people who caught it. In 1796, Edward Jenner showed that a mild infection called cowpox gave protection.
  - spell: Of 100 people who caught smallpox, about how many survived?
    answer: 70
    acceptedAnswers: [seventy]
  - spell: Spell "protection".
    answer: protection
  - read: In 1967, the World Health Organization stepped up a campaign to end it. Teams tracked down each outbreak and gave a vaccination to everyone nearby. Even Cold War rivals cooperated.
  - spell: What did the teams give to everyone near an outbreak?
    answer: vaccination
    acceptedAnswers: [a vaccination, vaccine, a vaccine, vaccines, a shot]
  - read: The last person to catch it naturally was Ali Maow Maalin, a hospital cook in Somalia, in 1977. He recovered and later worked to stop polio.
  - spell: In which country did he live?
    answer: Somalia
  - spell: Which problem should the whole world tackle together next?

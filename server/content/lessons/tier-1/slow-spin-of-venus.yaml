title: The Slow Spin of Venus
tier: 1
steps:
  - read: Venus takes 243 Earth days to spin once, but only 225 to travel around the Sun. It finishes a whole orbit before it finishes one turn.
  - spell: Spell "orbit".
    answer: orbit
  - spell: How many Earth days does Venus take to go around the Sun?
    answer: 225
    acceptedAnswers: [two hundred twenty-five, two hundred and twenty-five]
  - read: It also spins backward compared with most planets. If you could see through the clouds, the Sun would rise in the west.
  - spell: In which direction does the Sun rise on Venus?
    answer: west
    acceptedAnswers: [the west]
  - read: Thick air traps so much heat that the ground could melt lead. The toughest lander ever sent there lasted about two hours.
  - spell: Which metal would melt on the ground there?
    answer: lead
  - spell: Is a place worth exploring if nobody can ever live there? Why?

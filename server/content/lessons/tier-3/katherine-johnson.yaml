title: Checking the Computer
tier: 3
steps:
  - read: Katherine Johnson finished college at eighteen. In 1953 she joined the agency that became NASA, where Black women mathematicians worked in a segregated office.
  - spell: How old was she when she finished college?
    answer: 18
    acceptedAnswers: [eighteen]
  - read: She asked questions and insisted on attending meetings. Her specialty became the trajectory, the curved path that a spacecraft follows.
  - spell: What is a spacecraft's path called?
    answer: trajectory
    acceptedAnswers: [a trajectory, the trajectory]
  - read: In 1962, before he orbited Earth, John Glenn asked for her to check the electronic computer's results. Her figures agreed, and he flew. She later worked on the Moon landing.
  - spell: Which astronaut asked for her check?
    answer: John Glenn
    acceptedAnswers: [Glenn]
  - spell: Spell "electronic".
    answer: electronic
  - read: Her work was little known for decades. She received the Presidential Medal of Freedom at the age of 97.
  - spell: How does a person earn your trust?

title: A Seabed in the Sky
tier: 2
steps:
  - read: The top of Mount Everest is made of limestone that holds fossils of sea creatures. The highest point on Earth was once the floor of an ocean.
  - spell: What remains of sea creatures are in the rock?
    answer: fossils
    acceptedAnswers: [fossil]
  - read: It was lifted when India pushed into Asia, a collision that is still going on. At the summit, each breath gives about a third of the oxygen that it would at sea level.
  - spell: Spell "summit".
    answer: summit
  - read: Tenzing Norgay and Edmund Hillary reached the top in 1953. It was Tenzing's seventh expedition there. Most climbers today still depend on Sherpa guides like him.
  - spell: Counting that one, how many expeditions had Tenzing joined?
    answer: 7
    acceptedAnswers: [seven]
  - spell: What goal is worth many attempts to you?

title: The Octopus Gets Out
tier: 1
steps:
  - read: In 2016, an octopus named Inky went missing from an aquarium in New Zealand. Staff think he slid out of his tank, crossed the floor and took a drain to the sea.
  - spell: Spell "drain".
    answer: drain
  - read: An octopus has no bones. Its beak is its main hard part, so it can squeeze through almost any gap that the beak fits through.
  - spell: What is the main hard part of an octopus?
    answer: beak
    acceptedAnswers: [its beak, the beak]
  - read: Three hearts pump its blood, which is blue because it carries oxygen with copper instead of iron.
  - spell: How many hearts does an octopus have?
    answer: 3
    acceptedAnswers: [three]
  - read: Most of its nerve cells are in its arms, and its suckers can taste whatever they touch.
  - spell: Which body parts hold most of its nerve cells?
    answer: arms
    acceptedAnswers: [its arms, the arms, tentacles]
  - spell: How would you test the intelligence of an animal so unlike us?

domain: Information and Ideas
flashcards:
  - id: card-ini-001
    front: |-
      What must a correct main idea cover?
    back: |-
      The whole text: its topic and the point it makes about that topic. Sum up the text in one sentence of your own, then find the choice that matches.
  - id: card-ini-002
    front: |-
      How do you answer a question that begins “According to the text”?
    back: |-
      Find the sentence that answers it and pick the choice that restates that sentence. Expect the same meaning in different words. You shouldn’t need to guess or add anything.
  - id: card-ini-003
    front: |-
      What makes an inference valid?
    back: |-
      It follows from the text’s statements with no extra assumptions.
      If a moth feeds only at night and a flower opens only by day, the moth doesn’t feed at that flower’s open blooms.
  - id: card-ini-004
    front: |-
      What is a *hypothesis*?
    back: |-
      A proposed explanation that can be tested. It predicts what you should observe if it’s true.
      If crows recognize faces, they should react differently to a familiar person and a stranger.
  - id: card-ini-005
    front: |-
      What is your first step when asked which finding would support a claim?
    back: |-
      Pin down the claim in your own words, then predict the result it calls for.
      Claim: noise makes birds sing higher.
      Prediction: higher songs at loud sites than at quiet ones.
  - id: card-ini-006
    front: |-
      What should you read on a graph or table before looking at its values?
    back: |-
      The title, the axis or column labels, the units and the legend. Many wrong choices quote a real number from the wrong group, year or unit.
  - id: card-ini-007
    front: |-
      Trap: what is a *too narrow* choice?
    back: |-
      One that offers a single detail as the main idea. If a text explains three ways that octopuses hide, “Octopuses change color” is accurate but leaves out most of the text.
  - id: card-ini-008
    front: |-
      What is a *control group*?
    back: |-
      The group that doesn’t get the treatment but is otherwise handled the same way. It shows what would have happened anyway.
      To test a fertilizer, grow some plants without it.
  - id: card-ini-009
    front: |-
      What kind of finding weakens a claim?
    back: |-
      One that goes against what the claim predicts, or that points to another explanation.
      “Streetlights drove the bats away” is weakened if the bats left before the lights went up.
  - id: card-ini-010
    front: |-
      What two tests must a choice pass in a question about data?
    back: |-
      It must report the data accurately, and it must support the specific claim in the text. On harder questions, every choice may be accurate, so the second test decides.
  - id: card-ini-011
    front: |-
      Trap: what is a *too broad* choice?
    back: |-
      One that stretches the text beyond its subject. A study of sleep in zebrafish doesn’t establish how all animals sleep. Check that the choice’s group, place and period match the text’s.
  - id: card-ini-012
    front: |-
      How do you choose the quotation that best illustrates a claim?
    back: |-
      Break the claim into parts and require every one. For “She is proud of her work but fears criticism,” the quotation must show both pride and fear.
  - id: card-ini-013
    front: |-
      How do *independent* and *dependent* variables differ?
    back: |-
      The independent variable is what researchers change. The dependent variable is what they measure in response.
      In a test of how light affects growth, light is independent and growth is dependent.
  - id: card-ini-014
    front: |-
      A text opens with “It was long believed that…” Where is the main point likely to be?
    back: |-
      After the turn. Look for *but*, *however* or *recent evidence*. The opening view is usually there to be challenged or revised, and a wrong choice will present it as the author’s own.
  - id: card-ini-015
    front: |-
      Trap: what is a *true but irrelevant* choice?
    back: |-
      One that agrees with the text but doesn’t answer the question. Asked why a painter moved, you may be offered an accurate statement about when she moved. Reread the question before you commit.
  - id: card-ini-016
    front: |-
      What is a *confounding variable*?
    back: |-
      An outside factor linked to both the supposed cause and the effect.
      Ice cream sales and sunburns rise together, but sunny weather drives both.
  - id: card-ini-017
    front: |-
      What does “if true” tell you to do with the choices?
    back: |-
      Accept each one as fact, however unlikely it sounds and even though the text never mentions it. Judge only what it would do to the claim.
  - id: card-ini-018
    front: |-
      What data do you need to support a claim that one group outperformed another?
    back: |-
      Values for both groups on the same measure. “Plot A produced 40 kilograms” shows nothing about which did better until you know what Plot B produced.
  - id: card-ini-019
    front: |-
      Trap: what is a *half-right* choice?
    back: |-
      One that starts accurately, then adds something the text doesn’t support. Read every choice to its last word. One wrong phrase makes the whole choice wrong.
  - id: card-ini-020
    front: |-
      Why doesn’t *correlation* prove *causation*?
    back: |-
      Two things can vary together because of a third factor, by chance, or because the cause runs the other way.
      Bigger fires have more firefighters present, but the firefighters don’t make them bigger.
  - id: card-ini-021
    front: |-
      How do you approach “Which choice most logically completes the text?”
    back: |-
      Reduce the text to its key facts and ask what they show when combined. Predict that conclusion first. The answer usually connects the facts or resolves a puzzle that the text has set up.
  - id: card-ini-022
    front: |-
      Trap: what is a *reversed relationship*?
    back: |-
      A choice with the right ideas in the wrong direction. The text says that drought caused the migration; the choice says that the migration caused the drought. Check which causes, precedes or exceeds which.
  - id: card-ini-023
    front: |-
      What data do you need to support a claim of change over time?
    back: |-
      The same measure at two or more times, moving in the claimed direction. A single year’s value, however high, can’t show an increase.
  - id: card-ini-024
    front: |-
      What is a *placebo* for?
    back: |-
      It’s an inactive treatment that looks like the real one. Giving it to the comparison group separates the treatment’s actual effect from the effect of expecting to feel better.
  - id: card-ini-025
    front: |-
      Trap: why be wary of a choice that repeats the text’s exact words?
    back: |-
      Familiar words can be rearranged into a claim that the text never makes. Compare meanings: a choice with new wording may be the one that says the same thing.
  - id: card-ini-026
    front: |-
      What kind of finding decides between two competing hypotheses?
    back: |-
      One that the first predicts and the second doesn’t, or the reverse. A result that both would expect favors neither, however impressive it sounds.
  - id: card-ini-027
    front: |-
      How do you find the main idea of a poem or a story excerpt?
    back: |-
      Read the introduction, then restate each sentence plainly. Ask who is speaking, what happens and how the person feels about it. Choose what the words support, without hunting for a hidden symbol.
  - id: card-ini-028
    front: |-
      Trap: when is a sensible, real-world truth the wrong answer?
    back: |-
      When the text gives no support for it. For main idea, detail and inference questions, you should be able to point to the words that back your choice.
  - id: card-ini-029
    front: |-
      Why can a group have the higher *percentage* but the smaller *count*?
    back: |-
      The groups may differ in size. Half of 20 students is 10, while a tenth of 500 is 50. Check whether the claim concerns a share or a total.
  - id: card-ini-030
    front: |-
      What does it mean to *replicate* a study?
    back: |-
      To repeat it with new subjects or samples and see whether the result holds. A matching result adds confidence. A different one suggests that the original was due to chance or depended on particular conditions.

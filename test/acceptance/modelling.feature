Feature: Modelling in plan

  Background:
    Given a new project from the metric template

  Scenario: A wall drawn in plan appears in 3D
    When I draw a wall 5000 mm long
    Then the 3D view shows a solid of 5000 by 360 by 3000 mm

  Scenario: A door that is wider than its wall is refused
    When I draw a wall 600 mm long
    And I place the 900 mm door on it
    Then I see "Opening does not fit in wall"

  Scenario: A room is measured between the interior faces
    When I draw four 200 mm walls around 4000 by 5000 mm
    And I place a room inside them and open its properties
    Then I see "20.00 m²"

  Scenario: Deleting a wall asks before it deletes a door
    When I draw a wall 5000 mm long
    And I place the 900 mm door on it
    And I delete the wall
    Then I see "1 attached element, such as a door or railing, is deleted too."
